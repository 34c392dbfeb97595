type Translation<Messages> = {
  [
    Key in keyof Messages as Key extends `${string}_${'one' | 'two' | 'few'}` ? never : Key
  ]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

interface MessageGroup<English> {
  en: English;
  /** Has every English key, except the plural forms that Japanese lacks. */
  ja: NoInfer<Translation<English>>;
}

export function defineMessages<English>(group: MessageGroup<English>): MessageGroup<English> {
  return group;
}
