import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";

export function WhatTheySee() {
  const { t } = useTranslation();
  return (
    <Section title={t("groups.seen.title")} note={t("groups.seen.private")}>
      <Row icon="account-outline" title={t("groups.seen.name")} />
      <Row icon="alarm-check" title={t("groups.seen.armed")} />
      <Row icon="weather-sunset-up" title={t("groups.seen.answers")} />
    </Section>
  );
}
