/** An admin's request as the columns that it sets. Its reason goes only to the log. */
export const withoutReason = <Body extends { reason: string }>({ reason: _reason, ...columns }: Body) =>
  columns;
