import { EditShiftScreen } from '@/app/clinic/edit-shift';
import { WorkedShiftsScreen } from '@/app/clinic/worked-shifts';
import type { FeatureRoutes } from '@/app/navigation/types';
import { ShiftDetailScreen } from '@/app/shifts/shift-detail';
import { ConfirmHoursScreen, ReportHoursScreen } from '@/app/shifts/shift-hours';
import { ChangeRequestScreen } from '@/app/worker/change-request';
import { MyShiftsScreen } from '@/app/worker/my-shifts';
import { useActionableShiftCount } from '@/hooks/useShifts';

export type ShiftParams = {
  ShiftDetail: { shiftId: string };
  ReportHours: { shiftId: string };
  ConfirmHours: { shiftId: string };
  EditShift: { shiftId: string };
  ChangeRequest: { shiftId: string };
};

export const shiftRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'MyShifts',
      component: MyShiftsScreen,
      icon: 'briefcase',
      useBadgeCount: useActionableShiftCount,
    },
    {
      name: 'WorkedShifts',
      component: WorkedShiftsScreen,
      icon: 'check-square',
      useBadgeCount: useActionableShiftCount,
    },
  ],
  screens: [
    { name: 'ShiftDetail', component: ShiftDetailScreen, audiences: ['worker', 'clinic'] },
    { name: 'ReportHours', component: ReportHoursScreen, audiences: ['worker'] },
    { name: 'ConfirmHours', component: ConfirmHoursScreen, audiences: ['clinic'] },
    { name: 'EditShift', component: EditShiftScreen, audiences: ['clinic'] },
    { name: 'ChangeRequest', component: ChangeRequestScreen, audiences: ['worker'] },
  ],
};
