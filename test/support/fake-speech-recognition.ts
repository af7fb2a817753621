/** `listener` is null unless the app is listening. */
export function createFakeSpeechRecognition() {
  const recognition = {
    listener: null,
    isAvailable: async () => true,
    startListening(listener) {
      recognition.listener = listener;
      return () => {
        recognition.listener = null;
      };
    },
  };
  return recognition;
}
