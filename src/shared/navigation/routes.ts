import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  JobsTab: undefined;
  MyJobsTab: undefined;
  BuildingsTab: undefined;
  MyTableTab: undefined;
  ApprovalsTab: undefined;
  ScheduleTab: undefined;
  QuotesTab: undefined;
  NoticesTab: undefined;
  MoreTab: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  PasswordCode: { purpose: 'invitation' | 'reset'; email: string };
  Home: NavigatorScreenParams<TabParamList> | undefined;

  Profile: undefined;
  ChangePassword: undefined;
  CompanySettings: undefined;
  Uploads: undefined;
  Notices: undefined;

  Users: undefined;
  UserForm: { userId?: string } | undefined;
  Departments: undefined;

  Buildings: undefined;
  MyTable: undefined;
  Import: undefined;
  BuildingDetail: { buildingId: string };
  EquipmentDetail: { buildingId: string; equipmentId: string };
  Faults: { buildingId: string; firstFaultId?: string };
  FaultQuoteForm: { buildingId: string; faultId: string };
  BookEntryForm: { buildingId: string };
  /** With `isSetupStep`, saving returns to the setup steps. */
  BuildingForm: { buildingId?: string; isSetupStep?: boolean } | undefined;

  Reports: undefined;

  Templates: undefined;
  TemplateForm: { templateId?: string } | undefined;

  JobList:
    | { filter: 'open' | 'overdue' | 'noTime' | 'unassigned' | 'conflict' }
    | { assigneeId: string }
    | { buildingId: string };
  JobSearch: undefined;
  JobHistory: { jobId: string };
  JobDetail: { jobId: string };
  JobForm:
    { jobId?: string; buildingId?: string; assigneeId?: string } | undefined;

  QuoteForm: { jobId: string; quoteId?: string };
  ClientRequests: undefined;
  ClientRequestForm: { buildingId?: string } | undefined;

  Plans: { buildingId?: string } | undefined;
  PlanForm: { planId?: string; buildingId?: string } | undefined;

  Checklist: {
    visitId: string;
    highlightsIncomplete?: boolean;
    scrollRequest?: { id: string; answerIndex: number };
  };
  VisitAttachments: { visitId: string };
  Act: { visitId: string };
  Signature: { visitId: string };

  ActReview: { visitId: string };

  ShiftForm: { date: string; userId?: string; shiftId?: string };
  ScheduleRequests: undefined;
  ScheduleRequest: { requestId: string };
  ScheduleRequestForm: { date?: string } | undefined;

  PhotoGallery: { remoteKeys: string[]; initialIndex: number };
  PdfDocument: { remoteKey: string; title: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
