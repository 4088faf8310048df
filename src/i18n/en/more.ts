export const more = {
  documents: 'Documents',
  processes: 'Processes',
  fleet: 'Fleet',
  claims: 'Reimbursements',
  team: 'Team',
  people: 'People',
  administration: 'Administration',
  settings: 'Settings',
};
