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

export const signedInScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen name="Checklist" component={ChecklistScreen} />
    <Stack.Screen name="VisitAttachments" component={VisitAttachmentsScreen} />
    <Stack.Screen name="Act" component={ActScreen} />
    <Stack.Screen
      name="Signature"
      component={SignatureScreen}
      // On iOS, a stroke to the right would be a swipe back.
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="PhotoGallery" component={PhotoGalleryScreen} />
    <Stack.Screen name="PdfDocument" component={PdfDocumentScreen} />
    <Stack.Screen name="ActReview" component={ActReviewScreen} />
    <Stack.Screen name="Notices" component={NoticesScreen} />
    <Stack.Screen name="Uploads" component={UploadsScreen} />
    <Stack.Screen name="JobList" component={JobListScreen} />
    <Stack.Screen name="JobDetail" component={JobDetailRoute} />
    <Stack.Screen name="QuoteForm" component={QuoteFormScreen} />
    <Stack.Screen name="ClientRequests" component={ClientRequestsScreen} />
    <Stack.Screen
      name="ClientRequestForm"
      component={ClientRequestFormScreen}
    />
    <Stack.Screen name="JobForm" component={JobFormScreen} />
    <Stack.Screen name="JobSearch" component={JobSearchScreen} />
    <Stack.Screen name="JobHistory" component={JobHistoryScreen} />
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="PlanForm" component={PlanFormScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Buildings" component={BuildingsScreen} />
    <Stack.Screen name="MyTable" component={MyTableScreen} />
    <Stack.Screen name="BuildingDetail" component={BuildingDetailScreen} />
    <Stack.Screen name="BuildingForm" component={BuildingFormScreen} />
    <Stack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
    <Stack.Screen name="Faults" component={FaultsScreen} />
    <Stack.Screen name="FaultQuoteForm" component={FaultQuoteFormScreen} />
    <Stack.Screen name="BookEntryForm" component={BookEntryFormScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
    <Stack.Screen name="Users" component={UsersScreen} />
    <Stack.Screen name="UserForm" component={UserFormScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Departments" component={DepartmentsScreen} />
    <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
    <Stack.Screen
      name="ScheduleRequestForm"
      component={ScheduleRequestFormScreen}
    />
    <Stack.Screen name="ScheduleRequest" component={ScheduleRequestScreen} />
    <Stack.Screen name="ScheduleRequests" component={ScheduleRequestsScreen} />
    <Stack.Screen name="ShiftForm" component={ShiftFormScreen} />
  </>
);
