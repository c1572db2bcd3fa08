import { useCallback } from 'react';
import { checkBlock } from '../../app/shield/check-block';
import type { Breakage } from '../../insights/breakage';
import { nameSome } from '../../model/quantities';
import type { Setup } from '../../model/setup';
import { appNameOf } from '../../policy/apps';
import { useConfirm } from '../kit/confirm';
import { useApp } from '../shell/app-context';

function risksOf({ appIds, known }: Breakage, setup: Setup): string[] {
  const apps = nameSome(appIds.map((id) => appNameOf(setup, id)));
  const uses = [...new Set(known.map(({ why }) => `• ${why}`))];
  return [
    apps && `${apps} may stop working: this blocks a needed domain.`,
    uses.length > 0 ? ['This can break:', ...uses].join('\n') : '',
  ].filter(Boolean);
}

/**
 * Gives a function that every path calls before it blocks domains, for one app or for all. It asks
 * the user if the block may break something or the allowlist overrides it, and says whether to go on.
 */
export function useBlockWarning() {
  const app = useApp();
  const confirm = useConfirm();
  return useCallback(
    async (domains: readonly string[], appId?: string): Promise<boolean> => {
      const breakage = await checkBlock(app, { domains, appId });
      const risks = risksOf(breakage, app.state.setup);
      const allowed = nameSome(breakage.overridden);
      const overrides = allowed ? [`Your allowlist covers ${allowed}, and beats every block.`] : [];
      if (risks.length + overrides.length === 0) return true;
      const isRisky = risks.length > 0;
      const answer = await confirm({
        title: isRisky ? 'Block a needed domain?' : 'The allowlist overrides this block',
        message: [...risks, ...overrides].join('\n\n'),
        actions: [
          { label: isRisky ? 'Block anyway' : 'Save anyway', value: true, destructive: isRisky },
        ],
      });
      return answer === true;
    },
    [app, confirm],
  );
}
