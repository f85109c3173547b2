export function createFakeHaptics() {
  const events: ('success' | 'error')[] = [];
  return {
    events,
    notifySuccess: () => {
      events.push('success');
    },
    notifyError: () => {
      events.push('error');
    },
  };
}
