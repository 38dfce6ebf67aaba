/** Every walk takes `durationMin`. With null, the router is unreachable. */
export const createRouter = (durationMin) => ({
  async walk() {
    if (durationMin === null) throw new Error("The router is unreachable.");
    return { durationMin };
  },
});
