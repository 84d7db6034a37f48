import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  invitationLink,
  makeInviteCode,
  parseInvitation,
  printInviteCode,
} from "../src/index.ts";

const seeded = { seed: 20270111, numRuns: 1000 };
const anyText = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
const codes = fc
  .array(fc.nat(), { minLength: 8, maxLength: 8 })
  .map(([...picks]) => makeInviteCode((below) => picks.pop() % below));

test("a code has eight characters, none of them a look-alike", () => {
  fc.assert(
    fc.property(
      codes,
      (code) => /^[A-Z\d]{8}$/.test(code) && !/[0O1IL]/.test(code),
    ),
    seeded,
  );
});

test("a code is read whatever its case, width and separators", () => {
  const fullWidth = (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0);
  const keystroke = fc.tuple(
    fc.constantFrom(String, (character) => character.toLowerCase(), fullWidth),
    fc.constantFrom(
      "",
      " ",
      "-",
      "\u2013",
      "\u00a0",
      "\u200b",
      "\r\n",
      "\u3000",
      "\u30fc",
      "\ufeff",
    ),
  );
  fc.assert(
    fc.property(
      codes,
      fc.array(keystroke, { minLength: 8, maxLength: 8 }),
      (code, keystrokes) => {
        const typed = keystrokes
          .map(([shape, gap], index) => gap + shape(code[index]))
          .join("");
        assert.equal(parseInvitation(typed), code);
      },
    ),
    seeded,
  );
});

test("a pasted invitation gives its code, whatever the group is called", () => {
  const names = fc.oneof(anyText, codes, codes.map(printInviteCode));
  fc.assert(
    fc.property(codes, names, (code, name) => {
      const sentence = `Join "${name}" on Social Clock with the code ${printInviteCode(code)}.`;
      const link = invitationLink(code);
      for (const text of [
        sentence,
        link,
        link.toLowerCase(),
        `${sentence}\n${link}`,
        `<${link}> ${name}`,
      ]) {
        assert.equal(parseInvitation(text), code);
      }
    }),
    seeded,
  );
});

test("a code is found in a message that someone typed", () => {
  for (const text of [
    "the code is abcd-2345",
    "Code: abcd2345",
    "Code: ABCD 2345",
    "“abcd-2345”.",
    "コードはABCDー2345です",
    "Code ABCD-2345, see you THURSDAY",
    "Code ABCD-2345. Call 090-3456-7892",
  ]) {
    assert.equal(parseInvitation(text), "ABCD2345", text);
  }
});

test("any text gives nothing, or a code that reads as itself", () => {
  const pieces = fc.array(fc.oneof(anyText, codes, fc.constant("/join/")), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(pieces, (parts) => {
      const code = parseInvitation(parts.join(""));
      return (
        code === null || (code.length === 8 && parseInvitation(code) === code)
      );
    }),
    seeded,
  );
});

test("a code that is too short, too long or holds a look-alike is not guessed at", () => {
  for (const text of [
    "",
    "ABCD-234",
    "ABCD23456",
    "ABCD-2340",
    "socialclock://join/ABCD234567",
  ]) {
    assert.equal(parseInvitation(text), null, text);
  }
});
