export type TeamRoutes = {
  Team: undefined;
};
