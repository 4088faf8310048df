export type PeopleRoutes = {
  People: { teamId: string } | undefined;
  PersonDetail: { userId: string };
};
