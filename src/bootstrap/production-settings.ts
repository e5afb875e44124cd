import type { FirebaseOptions } from 'firebase/app';
import * as v from 'valibot';

const settingSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

const environmentSchema = v.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: settingSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: settingSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: settingSchema,
  EXPO_PUBLIC_CONTACT_EMAIL: settingSchema,
});

interface ProductionSettings {
  readonly firebaseOptions: FirebaseOptions;
  readonly contactEmail: string;
}

export function readProductionSettings(): ProductionSettings {
  // Expo inlines a variable only where the source names it in full.
  const environment: Record<string, unknown> = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  };
  const { success, output, issues } = v.safeParse(environmentSchema, environment);
  if (!success) {
    const missingNames = issues.map((issue) => v.getDotPath(issue)).join(', ');
    throw new Error(`The app was built without ${missingNames}. See docs/deployment.md.`);
  }
  return {
    firebaseOptions: {
      apiKey: output.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: output.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: output.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    contactEmail: output.EXPO_PUBLIC_CONTACT_EMAIL,
  };
}
