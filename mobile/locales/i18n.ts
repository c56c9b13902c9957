import { LANGUAGES, type Language } from '@inlay/core/rules/enums';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { storageKeys } from '@/constants/storage';
import { CATALOG } from '@/locales/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Section in keyof typeof CATALOG]: (typeof CATALOG)[Section]['en'] };
    };
  }
}

function buildResources(language: Language) {
  const sections = Object.entries(CATALOG).map(([name, messages]) => [name, messages[language]]);
  return { translation: Object.fromEntries(sections) };
}

/** Starts in the phone's language, then switches to the stored choice if there is one. */
export async function initializeLanguage(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: getLocales()[0].languageCode === 'ja' ? 'ja' : 'en',
    fallbackLng: false,
    resources: { ja: buildResources('ja'), en: buildResources('en') },
    // React renders text as text.
    interpolation: { escapeValue: false },
  });
  const storedValue = await AsyncStorage.getItem(storageKeys.language);
  const storedLanguage = LANGUAGES.find((language) => language === storedValue);
  if (storedLanguage) await i18next.changeLanguage(storedLanguage);
}

export function getLanguage(): Language {
  return i18next.language === 'ja' ? 'ja' : 'en';
}

export async function setLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(storageKeys.language, language);
}
