import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCore } from "../../../hooks/useCore";
import { useToast } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { unlock } from "../services/purchase";

/** What the store offers, and the two ways to take it. Until the store answers, there is no price to show. */
export function useUnlock() {
  const { t } = useTranslation();
  const core = useCore();
  const toast = useToast();
  const paid = useSelector(({ profile }) => Boolean(profile?.pendingReceipt));
  const [offer, setOffer] = useState<{ price: string; owned: boolean }>();

  useEffect(() => {
    const { billing } = core.services;
    Promise.all([billing.price(), billing.isSupporter()]).then(
      ([price, owned]) => setOffer({ price, owned }),
      () => setOffer(undefined),
    );
  }, [core]);

  async function take(way: "purchase" | "restore") {
    const outcome = await unlock(core, way);
    if (outcome !== "cancelled")
      toast({ text: t(`profile.supporter.outcomes.${outcome}`) });
  }

  return {
    paid,
    owned: offer?.owned ?? false,
    buyLabel: offer
      ? t("profile.supporter.buyFor", offer)
      : t("profile.supporter.buy"),
    purchase: () => take("purchase"),
    restore: () => take("restore"),
  };
}
