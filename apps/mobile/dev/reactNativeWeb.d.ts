declare module 'react-native-web' {
  export const AppRegistry: {
    runApplication(name: string, options: { rootTag: HTMLElement | null }): void;
  };
}
