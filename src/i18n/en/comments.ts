export const comments = {
  title: 'Comments',
  add: 'Add a comment',
  send: 'Send',
  empty: 'No comments yet.',
  showEarlier: 'Show earlier comments',
};

export const commentOperations = { 'comment.create': 'Comment' };
