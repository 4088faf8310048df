export type DomainRoutes = {
  DomainPicker: undefined;
  Domains: undefined;
  Administration: undefined;
  ManageMembers: undefined;
  ManageTeams: undefined;
  /** Edits `teamId`, or creates a team. */
  TeamForm: { teamId?: string };
};
