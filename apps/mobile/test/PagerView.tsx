import { Component } from 'react';
import { View } from 'react-native';

/** Stands in for the native pager. It is a class because the tab navigator calls its methods. */
export default class PagerView extends Component {
  setPage = (position) => this.props.onPageSelected?.({ nativeEvent: { position } });
  setPageWithoutAnimation = this.setPage;
  setScrollEnabled = () => {};

  render() {
    return <View>{this.props.children}</View>;
  }
}
