export const decisions = {
  approve: { action: 'Approve', commentLabel: 'Comment (optional)' },
  reject: { action: 'Reject', commentLabel: 'Reason' },
};
