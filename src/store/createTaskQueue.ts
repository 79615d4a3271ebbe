type Task = () => Promise<void>;

/**
 * Returns a function that starts each task once the previous one has settled. AsyncStorage runs
 * concurrent calls on separate threads, so an earlier write could otherwise finish last.
 */
export function createTaskQueue(): (task: Task) => Promise<void> {
  let lastResult = Promise.resolve();

  return task => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
