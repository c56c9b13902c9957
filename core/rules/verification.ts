import type { Qualification, VerificationState } from './enums.ts';

/** `pending` split by whether the operator has anything to check yet. */
export type VerificationStage = 'not_sent' | VerificationState;

export function getVerificationStage(profile: {
  verified: VerificationState;
  licenceImagePath: string | null;
}): VerificationStage {
  return profile.verified === 'pending' && !profile.licenceImagePath
    ? 'not_sent'
    : profile.verified;
}

/** Assistants have no national licence, so they send an identity document. */
export function getDocumentType(qualification: Qualification): 'licence' | 'identity' {
  return qualification === 'assistant' ? 'identity' : 'licence';
}

const VERIFIED_CLINIC_FIELDS = ['name', 'prefecture', 'addressText', 'lat', 'lng'] as const;

type VerifiedClinicDetails = Record<(typeof VERIFIED_CLINIC_FIELDS)[number], string | number>;

/** Whether saving `edited` over `stored` returns the clinic to `pending`. */
export function hasVerifiedDetailChanged(
  stored: VerifiedClinicDetails,
  edited: VerifiedClinicDetails,
): boolean {
  return VERIFIED_CLINIC_FIELDS.some((field) => stored[field] !== edited[field]);
}
