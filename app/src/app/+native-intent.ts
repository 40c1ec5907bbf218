/** Android hands the card form's return link to the router too, which must stay on the screen that asked. */
export const redirectSystemPath = ({ path, initial }: { path: string; initial: boolean }): string | null =>
  !initial && path.includes('cardSetupId=') ? null : path;
