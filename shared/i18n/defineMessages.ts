type Translation<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};

interface MessageGroup<English> {
  en: English;
  /** Has every English key, except `_one` plurals, which Japanese lacks. */
  ja: NoInfer<Translation<English>>;
}

export function defineMessages<English>(group: MessageGroup<English>): MessageGroup<English> {
  return group;
}
