export const comments = {
  title: 'Comments',
  add: 'Add a comment',
  send: 'Send',
  text: 'Text',
  textRequired: 'Write something to send.',
  sendAgain: 'Send again',
  copy: 'Copy the original text',
  copied: 'Text copied',
  empty: 'No comments yet.',
  showEarlier: 'Show earlier comments',
};

export const commentOperations = { 'comment.create': 'Comment' };
