import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ActReviewScreen } from '@/features/acts';
import {
  BookEntryFormScreen,
  BuildingDetailScreen,
  BuildingFormScreen,
  BuildingsScreen,
  EquipmentDetailScreen,
  MyTableScreen,
} from '@/features/buildings';
import {
  ClientRequestFormScreen,
  ClientRequestsScreen,
} from '@/features/clientRequests';
import { CompanySettingsScreen } from '@/features/company';
import { DepartmentsScreen } from '@/features/departments';
import { ImportScreen } from '@/features/imports';
import { FaultsScreen } from '@/features/faults';
import {
  JobFormScreen,
  JobHistoryScreen,
  JobListScreen,
  JobSearchScreen,
} from '@/features/jobs';
import { PdfDocumentScreen, PhotoGalleryScreen } from '@/features/media';
import { NoticesScreen } from '@/features/notices';
import { PlanFormScreen, PlansScreen } from '@/features/plans';
import { FaultQuoteFormScreen, QuoteFormScreen } from '@/features/quotes';
import { ReportsScreen } from '@/features/reports';
import {
  ScheduleRequestFormScreen,
  ScheduleRequestScreen,
  ScheduleRequestsScreen,
  ShiftFormScreen,
} from '@/features/schedule';
import { TemplateFormScreen, TemplatesScreen } from '@/features/templates';
import { UploadsScreen } from '@/features/uploads';
import {
  ChangePasswordScreen,
  ProfileScreen,
  UserFormScreen,
  UsersScreen,
} from '@/features/users';
import {
  ActScreen,
  ChecklistScreen,
  SignatureScreen,
  VisitAttachmentsScreen,
} from '@/features/visits';
import type { RootStackParamList } from '@/shared/navigation/routes';

import { HomeTabs } from './HomeTabs';
import { JobDetailRoute } from './JobDetailRoute';

export const Stack = createNativeStackNavigator<RootStackParamList>();

// Metro inlines requires, so `getComponent` loads a screen's modules when it first opens.
export const signedInScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} />
    <Stack.Screen
      name="VisitAttachments"
      getComponent={() => VisitAttachmentsScreen}
    />
    <Stack.Screen name="Act" getComponent={() => ActScreen} />
    <Stack.Screen
      name="Signature"
      getComponent={() => SignatureScreen}
      // On iOS, a stroke to the right would be a swipe back.
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="PhotoGallery" getComponent={() => PhotoGalleryScreen} />
    <Stack.Screen name="PdfDocument" getComponent={() => PdfDocumentScreen} />
    <Stack.Screen name="ActReview" getComponent={() => ActReviewScreen} />
    <Stack.Screen name="Notices" getComponent={() => NoticesScreen} />
    <Stack.Screen name="Uploads" getComponent={() => UploadsScreen} />
    <Stack.Screen name="JobList" getComponent={() => JobListScreen} />
    <Stack.Screen name="JobDetail" getComponent={() => JobDetailRoute} />
    <Stack.Screen name="QuoteForm" getComponent={() => QuoteFormScreen} />
    <Stack.Screen
      name="ClientRequests"
      getComponent={() => ClientRequestsScreen}
    />
    <Stack.Screen
      name="ClientRequestForm"
      getComponent={() => ClientRequestFormScreen}
    />
    <Stack.Screen name="JobForm" getComponent={() => JobFormScreen} />
    <Stack.Screen name="JobSearch" getComponent={() => JobSearchScreen} />
    <Stack.Screen name="JobHistory" getComponent={() => JobHistoryScreen} />
    <Stack.Screen name="Plans" getComponent={() => PlansScreen} />
    <Stack.Screen name="PlanForm" getComponent={() => PlanFormScreen} />
    <Stack.Screen name="Import" getComponent={() => ImportScreen} />
    <Stack.Screen name="Buildings" getComponent={() => BuildingsScreen} />
    <Stack.Screen name="MyTable" getComponent={() => MyTableScreen} />
    <Stack.Screen
      name="BuildingDetail"
      getComponent={() => BuildingDetailScreen}
    />
    <Stack.Screen name="BuildingForm" getComponent={() => BuildingFormScreen} />
    <Stack.Screen
      name="EquipmentDetail"
      getComponent={() => EquipmentDetailScreen}
    />
    <Stack.Screen name="Faults" getComponent={() => FaultsScreen} />
    <Stack.Screen
      name="FaultQuoteForm"
      getComponent={() => FaultQuoteFormScreen}
    />
    <Stack.Screen
      name="BookEntryForm"
      getComponent={() => BookEntryFormScreen}
    />
    <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
    <Stack.Screen name="Templates" getComponent={() => TemplatesScreen} />
    <Stack.Screen name="TemplateForm" getComponent={() => TemplateFormScreen} />
    <Stack.Screen name="Users" getComponent={() => UsersScreen} />
    <Stack.Screen name="UserForm" getComponent={() => UserFormScreen} />
    <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
    <Stack.Screen
      name="ChangePassword"
      getComponent={() => ChangePasswordScreen}
    />
    <Stack.Screen name="Departments" getComponent={() => DepartmentsScreen} />
    <Stack.Screen
      name="CompanySettings"
      getComponent={() => CompanySettingsScreen}
    />
    <Stack.Screen
      name="ScheduleRequestForm"
      getComponent={() => ScheduleRequestFormScreen}
    />
    <Stack.Screen
      name="ScheduleRequest"
      getComponent={() => ScheduleRequestScreen}
    />
    <Stack.Screen
      name="ScheduleRequests"
      getComponent={() => ScheduleRequestsScreen}
    />
    <Stack.Screen name="ShiftForm" getComponent={() => ShiftFormScreen} />
  </>
);
