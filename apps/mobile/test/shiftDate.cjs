/**
 * Moves what `Date.now()` and `new Date()` give in one global scope, until the returned function is
 * called. Unlike with Jest's fake timers, time runs on at its real pace, as a real server needs.
 */
exports.shiftDate = function shiftDate(scope, shiftMs) {
  const RealDate = scope.Date;
  const now = () => RealDate.now() + shiftMs;
  scope.Date = new Proxy(RealDate, {
    get: (_target, name) => (name === 'now' ? now : RealDate[name]),
    construct: (_target, args, newTarget) =>
      Reflect.construct(RealDate, args.length === 0 ? [now()] : args, newTarget),
  });
  return () => {
    scope.Date = RealDate;
  };
};
