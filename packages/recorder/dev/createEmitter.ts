type Handler<Value> = (value: Value) => void | Promise<void>;

export interface Emitter<Value> {
  subscribe: (handler: Handler<Value>) => { remove: () => void };
  emit: (value: Value) => void;
}

/** Like a TurboModule's emitter, it drops an event that has no listener. */
export function createEmitter<Value>(): Emitter<Value> {
  const subscriptions = new Set<{ handler: Handler<Value> }>();
  return {
    subscribe(handler) {
      const subscription = { handler };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit(value) {
      for (const { handler } of subscriptions) void handler(value);
    },
  };
}
