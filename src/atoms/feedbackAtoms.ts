import { atom } from "jotai";

export interface Toast {
  text: string;
  undo?: () => unknown;
}

export const toastAtom = atom<Toast | null>(null);

export interface Question {
  title: string;
  body?: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

export const questionAtom = atom<
  (Question & { answer(yes: boolean): void }) | null
>(null);

export const openDialogCountAtom = atom(0);
