/**
 * A PushService that records its calls. `promptAnswer` is what the user answers to the permission
 * prompt, and `open(data)` simulates a tap on a notification.
 */
export function createFakePushService({
  permissionStatus = 'undetermined',
  promptAnswer = 'granted',
} = {}) {
  const openListeners = new Set();
  const service = {
    permissionStatus,
    promptAnswer,
    registerCount: 0,
    dismissCount: 0,
    openSettingsCount: 0,
    scheduled: [],

    getPermissionStatus: async () => service.permissionStatus,

    async register() {
      service.registerCount += 1;
      if (service.permissionStatus === 'undetermined') {
        service.permissionStatus = service.promptAnswer;
      }
      return service.permissionStatus === 'granted' ? 'fake-push-token' : null;
    },

    async schedule(notification) {
      const others = service.scheduled.filter(({ id }) => id !== notification.id);
      service.scheduled = [...others, notification];
    },

    async cancelAll() {
      service.scheduled = [];
    },

    async openSettings() {
      service.openSettingsCount += 1;
    },

    async dismissAll() {
      service.dismissCount += 1;
    },

    subscribeToOpens(onOpen) {
      openListeners.add(onOpen);
      return () => openListeners.delete(onOpen);
    },

    open: (data) => openListeners.forEach((onOpen) => onOpen(data)),
  };
  return service;
}
