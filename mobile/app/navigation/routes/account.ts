import { ChangeEmailScreen } from '@/app/account/change-email';
import { ChangePasswordScreen } from '@/app/account/change-password';
import { ChangePhoneScreen } from '@/app/account/change-phone';
import { DeleteAccountScreen } from '@/app/account/delete-account';
import { RemoveEmailScreen } from '@/app/account/remove-email';
import { SecurityScreen } from '@/app/account/security';
import { SettingsScreen } from '@/app/account/settings';
import { CodeScreen } from '@/app/auth/code';
import { PasswordScreen } from '@/app/auth/password';
import { PhoneScreen } from '@/app/auth/phone';
import { ResetPasswordScreen } from '@/app/auth/reset-password';
import { SignUpScreen } from '@/app/auth/sign-up';
import type { FeatureRoutes } from '@/app/navigation/types';
import type { SmsChallenge } from '@/hooks/useCodeRequests';

export type AccountParams = {
  Phone: undefined;
  Code: { phone: string; purpose: 'sign_in' | 'reset_password'; challenge: SmsChallenge };
  Password: { ticket: string; phone: string };
  ResetPassword: { ticket: string; maskedEmail?: string };
  SignUp: { ticket: string };
  Settings: undefined;
  Security: undefined;
  ChangePhone: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  RemoveEmail: { email: string };
  DeleteAccount: undefined;
};

export const accountRoutes: FeatureRoutes = {
  tabs: [],
  screens: [
    { name: 'Phone', component: PhoneScreen, audiences: ['guest'] },
    { name: 'Code', component: CodeScreen, audiences: ['guest'] },
    { name: 'Password', component: PasswordScreen, audiences: ['guest'] },
    { name: 'ResetPassword', component: ResetPasswordScreen, audiences: ['guest'] },
    { name: 'SignUp', component: SignUpScreen, audiences: ['guest'] },
    { name: 'Settings', component: SettingsScreen, audiences: ['worker', 'clinic'] },
    { name: 'Security', component: SecurityScreen, audiences: ['worker', 'clinic'] },
    { name: 'ChangePhone', component: ChangePhoneScreen, audiences: ['worker', 'clinic'] },
    { name: 'ChangePassword', component: ChangePasswordScreen, audiences: ['worker', 'clinic'] },
    { name: 'ChangeEmail', component: ChangeEmailScreen, audiences: ['worker', 'clinic'] },
    { name: 'RemoveEmail', component: RemoveEmailScreen, audiences: ['worker', 'clinic'] },
    {
      name: 'DeleteAccount',
      component: DeleteAccountScreen,
      audiences: ['setup', 'worker', 'clinic'],
    },
  ],
};
