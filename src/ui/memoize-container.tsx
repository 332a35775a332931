import { type ComponentType, createContext, type FunctionComponent, memo, type ReactNode } from 'react';

function renderContent(content: ReactNode): ReactNode {
  return content;
}

/**
 * `memo` that also ignores changes of the `ReactNode` props in `contentNames`. Each reaches its position through a context,
 * so new content does not render the views around it. `Container` can tell only whether such a prop is undefined.
 */
export function memoizeContainer<Props extends object>(
  Container: ComponentType<Props>,
  contentNames: readonly (keyof Props)[],
): FunctionComponent<Props> {
  const MemoizedContainer = memo(Container) as ComponentType<Props>;
  const slots = contentNames.map((name) => {
    const Context = createContext<ReactNode>(null);
    return { name, Context, consumer: <Context.Consumer>{renderContent}</Context.Consumer> };
  });

  return function ContentProvider(props: Props): ReactNode {
    const consumers = Object.fromEntries(
      slots.map(({ name, consumer }) => [name, props[name] === undefined ? undefined : consumer]),
    );
    let element = <MemoizedContainer {...props} {...consumers} />;
    for (const { name, Context } of slots) element = <Context value={props[name] as ReactNode}>{element}</Context>;
    return element;
  };
}
