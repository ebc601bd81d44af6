import { randomInt } from "node:crypto";
import ipaddr from "ipaddr.js";

import { CODE_LIMITS, type CodeSent } from "@mixver/contract/account";

import type { Context } from "../../context";
import { HOUR_MS, MINUTE_MS } from "../../durations";
import { AppError } from "../../errors";
import { hashText } from "../../ids";
import { deleteCode, replaceCode, spendTry } from "../../repos/signInCodes";
import { forgetRate, takeRate, type RateRule } from "../limits";
import { isSigned, sign } from "../signatures";
import { transact } from "../transactions";

export interface Client {
  address: string;
  isLocal: boolean;
}

const PER_EMAIL: RateRule = {
  name: "codes by e-mail",
  max: CODE_LIMITS.perEmailAnHour,
  windowMs: HOUR_MS,
  message: "Too many codes were asked for this address. Try again later.",
};
const PER_NETWORK: RateRule = {
  name: "codes by network",
  max: CODE_LIMITS.perAddressAnHour,
  windowMs: HOUR_MS,
  message: "Too many codes were asked for from this network. Try again later.",
};

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join(".");
}

export async function sendCode(
  ctx: Context,
  email: string,
  { address, isLocal }: Client,
): Promise<CodeSent> {
  if (isLocal) {
    await takeRate(ctx, PER_EMAIL, email);
    return { delivery: "local" };
  }
  // From 1, so that it is never the local code.
  const code = String(randomInt(1, 1_000_000)).padStart(6, "0");
  await transact(ctx, email, async (tx) => {
    await takeRate(tx, PER_NETWORK, networkOf(address));
    await takeRate(tx, PER_EMAIL, email);
    await replaceCode(tx.db, {
      emailHash: hashText(email),
      codeHash: sign(tx, "code", code + email),
      tries: 0,
      expiresAt: tx.clock.iso(CODE_LIMITS.minutes * MINUTE_MS),
    });
  });
  try {
    await ctx.mail.send({
      to: email,
      subject: `Your sign-in code is ${code}`,
      text: `Your code for Music Mix Version Manager is ${code}.\n\nIt works once, for ${CODE_LIMITS.minutes} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
    });
  } catch (cause) {
    throw new AppError(
      "upstream_failed",
      "The code could not be mailed. Check the address, or try again in a moment.",
      { cause },
    );
  }
  return { delivery: ctx.settings.smtp ? "mail" : "log" };
}

/** Spends a try, and the code itself if it is right. */
export function redeemCode(
  ctx: Context,
  email: string,
  code: string,
): Promise<boolean> {
  return transact(ctx, email, async (tx) => {
    const emailHash = hashText(email);
    const now = tx.clock.iso();
    const codeHash = await spendTry(tx.db, emailHash, CODE_LIMITS.tries, now);
    if (!codeHash || !isSigned(tx, "code", code + email, codeHash))
      return false;
    await deleteCode(tx.db, emailHash);
    return true;
  });
}

/** These rows exist before the account does, so no foreign key removes them. */
export async function forgetCodes(ctx: Context, email: string): Promise<void> {
  await deleteCode(ctx.db, hashText(email));
  await forgetRate(ctx, PER_EMAIL, email);
}
