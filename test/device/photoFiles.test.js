import { File, Paths } from "expo-file-system";

import { photoFiles } from "../../src/device/photoFiles";

// jest-expo backs expo-file-system with the library's own in-memory disk.
afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) =>
    entry.delete(),
  );
});

function takeShot() {
  const shot = new File(Paths.cache, "Camera", "shot.jpg");
  shot.create({ intermediates: true });
  shot.write("pillar 42");
  return shot.uri;
}

test("a kept shot is found by its name", async () => {
  await photoFiles.keep(takeShot(), "a.jpg");
  expect(await new File(photoFiles.uriOf("a.jpg")).text()).toBe("pillar 42");
});

test("keeping a shot leaves no copy in the cache", async () => {
  const shotUri = takeShot();
  await photoFiles.keep(shotUri, "a.jpg");
  expect(new File(shotUri).exists).toBe(false);
});

test("keeping rejects when storage is full", async () => {
  jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("ENOSPC"));
  await expect(photoFiles.keep(takeShot(), "a.jpg")).rejects.toThrow("ENOSPC");
});

test("removing a photo leaves the others", async () => {
  await photoFiles.keep(takeShot(), "a.jpg");
  await photoFiles.keep(takeShot(), "b.jpg");
  photoFiles.remove("a.jpg");
  expect(photoFiles.list()).toEqual(["b.jpg"]);
});

test("a discarded shot is deleted", () => {
  const shotUri = takeShot();
  photoFiles.discard(shotUri);
  expect(new File(shotUri).exists).toBe(false);
});

test("discarding all shots spares the kept photos", async () => {
  await photoFiles.keep(takeShot(), "a.jpg");
  const shotUri = takeShot();
  photoFiles.discardAllShots();
  expect(new File(shotUri).exists).toBe(false);
  expect(photoFiles.list()).toEqual(["a.jpg"]);
});

test("the list is empty before the first photo", () => {
  expect(photoFiles.list()).toEqual([]);
});

test("deleting what is missing is no error", () => {
  expect(() => {
    photoFiles.remove("a.jpg");
    photoFiles.discard(new File(Paths.cache, "gone.jpg").uri);
    photoFiles.discardAllShots();
  }).not.toThrow();
});
