export type PeopleRoutes = {
  People: undefined;
  PersonDetail: { userId: string };
};
