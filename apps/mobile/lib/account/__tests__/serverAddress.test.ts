import { serverAddressSchema } from "../serverAddress";

test.each([
  [" Mixes.Example.com ", "https://mixes.example.com"],
  ["https://mixes.example.com/app/project/1?x=1", "https://mixes.example.com"],
  ["http://mixes.example.com:8080/", "http://mixes.example.com:8080"],
  ["192.168.1.20:4000", "http://192.168.1.20:4000"],
  ["localhost:4000/app", "http://localhost:4000"],
  ["Studio-Mac.local:4000", "http://studio-mac.local:4000"],
  ["[::1]:4000", "http://[::1]:4000"],
])("%s is the server %s", (typed, address) => {
  expect(serverAddressSchema.validateSync(typed)).toBe(address);
});

test.each(["", "my server", "ftp://example.com", "me@example.com", "http://"])(
  "“%s” is refused",
  (typed) => {
    expect(() => serverAddressSchema.validateSync(typed)).toThrow(/^Enter /);
  },
);
