export type Connectivity = {
  /** Returns the function that unsubscribes `listener`. */
  addListener(listener: (isOnline: boolean) => void): () => void;
};
