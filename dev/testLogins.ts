export const testLogins = {
  editor: {
    email: 'editor@example.org',
    password: 'halqa-editor',
    displayName: 'Sample Editor',
    isEditor: true,
  },
  member: {
    email: 'member@example.org',
    password: 'halqa-member',
    displayName: 'Sample Member',
  },
};
