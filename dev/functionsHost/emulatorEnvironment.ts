// The Functions emulator's settings, which accept the unsigned ID and App Check tokens of a local
// stack. firebase-functions reads FIREBASE_DEBUG_MODE when it loads, so this module must load first.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = JSON.stringify({ skipTokenVerification: true });
process.env.TZ = 'UTC';

// Each verified request and each rejected one is logged at these levels.
console.debug = () => undefined;
console.info = () => undefined;
