import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../../../components/ChoiceRow";
import { mayEditIn } from "../../../core/sync/view";
import { useSelector } from "../../../hooks/useSelector";
import { myGroups } from "../services/overview";

interface GroupRowProps {
  /** Null is just me. */
  value: string | null;
  onChange(groupId: string | null): void;
  disabled?: boolean;
}

/** Chooses whom an alarm or timer is for. Someone with no group to choose sees nothing. */
export function GroupRow(choice: GroupRowProps) {
  const { t } = useTranslation();
  const groups = useSelector((state) =>
    myGroups(state)
      .filter(({ id }) => id === choice.value || mayEditIn(state, id))
      .map(({ id, name }) => ({ value: id, label: name })),
  );
  if (groups.length === 0 && choice.value === null) return null;
  return (
    <ChoiceRow
      {...choice}
      icon="account-multiple-outline"
      title={t("groups.group")}
      options={[{ value: null, label: t("groups.justMe") }, ...groups]}
      testID="group-row"
    />
  );
}
