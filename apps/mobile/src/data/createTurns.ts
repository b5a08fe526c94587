type InTurn = <Value>(work: () => Promise<Value>) => Promise<Value>;

/** Gives a function that starts its work once all the work that it was given before has ended. */
export function createTurns(): InTurn {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = lastTurn.then(work);
    lastTurn = Promise.allSettled([result]);
    return result;
  };
}
