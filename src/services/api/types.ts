import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type AuthTokens = Schemas['AuthTokens'];
export type Role = AuthTokens['role'];
export type SyncPage = Schemas['SyncPage'];

export type Company = Schemas['CompanyRead'];
export type Department = Schemas['DepartmentRead'];
export type Template = Schemas['TemplateRead'];
export type Equipment = Schemas['EquipmentRead'];
export type LastReading = Schemas['LastReadingRead'];
export type ReadingWarning = Schemas['ReadingWarning'];
export type Fault = Schemas['FaultRead'];
export type Quote = Schemas['QuoteRead'];
export type Plan = Schemas['PlanRead'];
export type JobEvent = Schemas['JobEventRead'];
export type Shift = Schemas['ShiftRead'];
export type ScheduleRequest = Schemas['ScheduleRequestRead'];
export type Notice = Schemas['NoticeRead'];

// Property managers receive these without the internal fields.
export type User = Schemas['ClientUserRead'] & Partial<Schemas['UserRead']>;
export type Building = Schemas['ClientBuildingRead'] &
  Partial<Schemas['BuildingRead']>;
export type ActSummary = Schemas['ClientActSummary'] &
  Partial<Schemas['ActSummary']>;
export type Act = Schemas['ClientActRead'] & Partial<Schemas['ActRead']>;
export type Answer = Schemas['ClientAnswerRead'] &
  Partial<Schemas['AnswerRead']>;
export type Visit = Omit<Schemas['VisitRead'], 'act' | 'answers'> & {
  act: Act;
  answers: Answer[];
};
export type Job = Omit<
  Schemas['ClientJobRead'] & Partial<Schemas['JobRead']>,
  'acts'
> & { acts: ActSummary[] };

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
