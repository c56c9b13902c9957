type Translation<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};

/** Fails `tsc` unless both languages have the same keys. Only English has `_one` singular forms. */
export function defineMessages<Messages>(messages: {
  en: Messages;
  ja: NoInfer<Translation<Messages>>;
}) {
  return messages;
}
