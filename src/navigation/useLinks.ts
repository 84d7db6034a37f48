import {
  CommonActions,
  getStateFromPath,
  type NavigationContainerRef,
  StackActions,
} from "@react-navigation/native";
import { linkPrefix } from "@social-clock/contract";
import { useEffect } from "react";

import { useCore } from "../hooks/useCore";
import { type StackRoutes, tabPaths } from "../models/routes";

const screens = {
  ...tabPaths,
  Join: "join/:code",
  GroupDetail: "group/:groupId",
};

function actionFor(link: string) {
  const [path = ""] = /^[\w/-]*/.exec(link.slice(linkPrefix.length)) ?? [];
  const route =
    link.startsWith(linkPrefix) &&
    getStateFromPath(path, { screens })?.routes[0];
  if (!route || !(route.name in screens)) return null;
  return route.name in tabPaths
    ? StackActions.popTo("Tabs", { screen: route.name })
    : CommonActions.navigate(route.name, route.params);
}

/**
 * Opens what an invitation, a widget or a notification points to. The container's own `linking`
 * would take a browser's address bar in place of the links that are handed in.
 */
export function useLinks(
  navigation: NavigationContainerRef<StackRoutes>,
  ready: boolean,
) {
  const { services, work } = useCore();
  useEffect(() => {
    if (!ready) return undefined;
    function open(link: string | null) {
      const action = link && actionFor(link);
      if (action) navigation.dispatch(action);
    }
    work.track(services.links.initial().then(open), "links");
    return services.links.listen(open);
  }, [navigation, ready, services, work]);
}
