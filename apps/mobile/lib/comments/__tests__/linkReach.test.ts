import { reachWarning } from "../linkReach";

const warningFor = (origin) => reachWarning(`${origin}/listen/abc`);

test.each([
  "http://localhost:4000",
  "http://127.0.0.1:4000",
  "http://[::1]:4000",
  "http://10.0.2.2:4000",
])("%s opens only on the server's computer", (origin) => {
  expect(warningFor(origin)).toContain("only on the computer");
});

test.each([
  "http://192.168.1.20:4000",
  "http://10.1.2.3",
  "http://172.31.0.9:4000",
  "http://Studio-Mac.local:4000",
])("%s opens only on the server's network", (origin) => {
  expect(warningFor(origin)).toContain("own network");
});

test.each([
  "https://mixes.example.com",
  "https://localhost.example.com",
  "https://127.0.0.1.example.com",
  "http://172.32.0.9:4000",
])("%s needs no warning", (origin) => {
  expect(warningFor(origin)).toBeNull();
});
