import type { Qualification, VerificationState } from '@inlay/core/rules/enums';
import type { ImageKind } from '@inlay/core/rules/images';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../db/columns.ts';

interface ReputationColumns {
  verified: Generated<VerificationState>;
  rejectionReason: string | null;
  ratingAvg: Generated<number>;
  ratingCount: Generated<number>;
}

export interface ProfileTables {
  workerProfiles: ReputationColumns & {
    userId: string;
    displayName: string | null;
    qualification: Qualification;
    photoId: string | null;
    verificationRequestedAt: Timestamp | null;
    legalName: string | null;
    licenceNumber: string | null;
    licenceImageId: string | null;
    desiredWage: number;
    homePrefecture: number;
    selectedPrefecture: number | null;
    prefectures: GeneratedAlways<number[]>;
    radiusKm: number;
    lat: number | null;
    lng: number | null;
    favouriteCount: Generated<number>;
  };
  clinics: ReputationColumns & {
    id: Generated<string>;
    ownerUserId: string;
    name: string | null;
    prefecture: number;
    addressText: string | null;
    lat: number | null;
    lng: number | null;
    verificationRequestedAt: Timestamp;
  };
  images: {
    id: Generated<string>;
    ownerUserId: string;
    kind: ImageKind;
    sequenceNumber: GeneratedAlways<number>;
    content: Buffer;
    createdAt: Timestamp;
  };
  profileViews: { workerId: string; clinicId: string; viewedAt: Timestamp };
  favourites: {
    clinicId: string;
    workerId: string;
    createdAt: Timestamp;
    removedAt: Timestamp | null;
  };
}
