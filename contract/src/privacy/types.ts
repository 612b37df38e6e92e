export type IdentifyingDetailKind =
  | 'phone'
  | 'idNumber'
  | 'email'
  | 'link'
  | 'handle'
  | 'introduction'
  | 'displayName'
  | 'name';

/** UTF-16 offsets; end is exclusive. */
export type Span = {start: number; end: number};

export type IdentifyingDetail = Span & {kind: IdentifyingDetailKind};
