/** The part of expo-secure-store that the app uses: the Keychain or the Android Keystore. */
export interface SecureStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
}
