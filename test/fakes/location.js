export function createFakeLocation(initialPosition = null) {
  let position = initialPosition;
  return {
    getPosition: async () => position,

    setPosition(value) {
      position = value;
    },
  };
}
