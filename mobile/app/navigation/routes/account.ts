import { CodeScreen } from '@/app/auth/code';
import { PasswordScreen } from '@/app/auth/password';
import { PhoneScreen } from '@/app/auth/phone';
import { SignUpScreen } from '@/app/auth/sign-up';
import type { FeatureRoutes } from '@/app/navigation/types';

export type AccountParams = {
  Phone: undefined;
  Code: { phone: string; challengeId: string };
  Password: { ticket: string; phone: string };
  SignUp: { ticket: string };
  Settings: undefined;
};

export const accountRoutes: FeatureRoutes = {
  tabs: [],
  screens: [
    { name: 'Phone', component: PhoneScreen, audiences: ['guest'] },
    { name: 'Code', component: CodeScreen, audiences: ['guest'] },
    { name: 'Password', component: PasswordScreen, audiences: ['guest'] },
    { name: 'SignUp', component: SignUpScreen, audiences: ['guest'] },
  ],
};
