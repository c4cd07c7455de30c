export const STATUS_APPEARANCE = {
  submitted: { tone: 'info', icon: 'paper-plane-outline' },
  viewed: { tone: 'info', icon: 'eye-outline' },
  shortlisted: { tone: 'warning', icon: 'star-outline' },
  interview: { tone: 'warning', icon: 'calendar-outline' },
  offered: { tone: 'success', icon: 'ribbon-outline' },
  hired: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
};
