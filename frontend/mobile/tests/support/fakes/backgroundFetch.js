/** What the app has registered with the system, and the tasks that it has reported done. */
export const scheduler = { finished: [] };

export default {
  NETWORK_TYPE_ANY: 1,
  registerHeadlessTask(task) {
    scheduler.headlessTask = task;
  },
  async configure(options) {
    scheduler.options = options;
  },
  finish(taskId) {
    scheduler.finished.push(taskId);
  },
};
