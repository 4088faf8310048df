export const settings = {
  title: 'Settings',
  sections: {
    preferences: 'Preferences',
    phone: 'On this phone',
    account: 'Account',
    privacy: 'Privacy',
  },
  photo: {
    title: 'Profile photo',
    change: 'Change profile photo',
    remove: 'Remove photo',
    removeTitle: 'Remove your photo?',
    removeMessage: 'Colleagues will see your initials instead.',
    updated: 'Photo updated',
    removed: 'Photo removed',
  },
  name: {
    label: 'Name',
    title: 'Your name',
    hint: 'Colleagues in all your domains see this name.',
    required: 'Enter your name.',
    updated: 'Name updated',
  },
  presence: {
    label: 'Presence',
    descriptions: {
      available: 'Working and easy to reach',
      busy: 'Working, but slow to answer',
      away: 'On a break or on the road',
      off: 'Not working right now',
    },
  },
  appearance: {
    label: 'Appearance',
    modes: { system: 'Same as this phone', light: 'Light', dark: 'Dark' },
  },
  notifications: 'Notifications',
  notificationsHint: 'Choose what you hear about',
  offlineDownloads: 'Offline downloads',
  offlineDownloadsHint: 'Documents saved for offline use',
  domainCount_one: 'You belong to one domain',
  domainCount_other: 'You belong to {{count}} domains',
  password: {
    title: 'Change password',
    hint: 'Signs out your other devices',
    notice: 'You stay signed in on this phone. Your other devices will be signed out.',
    offlineNotice: 'Changing your password needs a connection.',
    current: 'Current password',
    currentRequired: 'Enter your current password.',
    new: 'New password',
    repeat: 'Repeat new password',
    mismatch: 'This does not match the new password.',
    changed: 'Password changed',
  },
  privacy: {
    counts: 'Managers can see your task and ticket counts, and the presence you set yourself.',
    tracking: 'Worklane collects no location and no device activity.',
  },
  version: 'Version {{version}}',
};

export const profileOperations = {
  'profile.updateName': 'Name changed',
  'profile.updatePresence': 'Presence changed',
  'profile.updatePhoto': 'New profile photo',
  'profile.deletePhoto': 'Profile photo removed',
};
