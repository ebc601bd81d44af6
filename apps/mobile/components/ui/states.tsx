import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import type { UseQueryResult } from "@tanstack/react-query";

import { colors } from "@mixver/theme/colors";

import { hasStatus, messageOf } from "@/lib/api/apiError";
import { useOutbox } from "@/stores/outbox";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
}

type QueryLike<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "error" | "isPaused"
> & {
  refetch: () => unknown;
};

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-muted">
        <Icon name={icon} size={28} color="primary" />
      </View>
      <Text variant="lead" className="text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" className="max-w-sm text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}

export function Loading(): ReactElement {
  return (
    <View className="items-center py-10">
      <ActivityIndicator aria-label="Loading" color={colors.primary} />
    </View>
  );
}

/** Draws the query's data, or says that it is loading, offline, gone or failed. */
export function QueryState<Data>({
  query: { data, error, isPaused, refetch },
  children,
}: {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  // A record that is still in the outbox is unknown to the server, not gone.
  const editsWait = useOutbox(({ waiting }) => waiting.length > 0);
  const notFound = hasStatus(error, 404);

  if (notFound && !editsWait) {
    return (
      <EmptyState
        icon="slash"
        title="This is no longer here"
        message="It was deleted, or it belongs to another account."
      />
    );
  }
  if (data !== undefined) return children(data);
  if (isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        title="Not on this device yet"
        message="It will load as soon as the server can be reached."
      />
    );
  }
  if (!error || notFound) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle"
      title="Couldn't load this"
      message={messageOf(error)}
      action={{ label: "Retry", onPress: () => refetch() }}
    />
  );
}
