import { words } from './data/listing';

export interface ReadyMadeGroup {
  id: 'social' | 'video' | 'games';
  name: 'Social' | 'Video' | 'Games';
  domains: string[];
  appIds: string[];
}

/** Messengers are in none of them: people silence feeds and still want to be reached. */
export const READY_MADE_GROUPS: readonly ReadyMadeGroup[] = [
  {
    id: 'social',
    name: 'Social',
    domains: words(`
      facebook.com fbcdn.net fb.com instagram.com cdninstagram.com threads.net threads.com
      x.com twitter.com twimg.com t.co tiktok.com tiktokv.com tiktokv.us tiktokv.eu tiktokcdn.com
      tiktokcdn-us.com tiktokcdn-eu.com snapchat.com sc-cdn.net reddit.com redd.it redditmedia.com
      redditstatic.com pinterest.com pinimg.com linkedin.com licdn.com tumblr.com bsky.app
      bsky.social bsky.network mastodon.social bereal.com nextdoor.com 9gag.com vk.com ok.ru
      weibo.com weibo.cn xiaohongshu.com douyin.com
    `),
    appIds: words(`
      com.facebook.Facebook com.burbn.instagram com.burbn.barcelona com.atebits.Tweetie2
      com.zhiliaoapp.musically com.ss.iphone.ugc.Ame com.ss.iphone.ugc.Aweme
      com.toyopagroup.picaboo com.reddit.Reddit pinterest com.linkedin.LinkedIn com.tumblr.tumblr
      xyz.blueskyweb.app AlexisBarreyat.BeReal com.sina.weibo com.xingin.discover com.vk.vkclient
    `),
  },
  {
    id: 'video',
    name: 'Video',
    domains: words(`
      youtube.com youtu.be googlevideo.com ytimg.com youtubei.googleapis.com netflix.com
      nflxvideo.net nflximg.net nflxso.net twitch.tv ttvnw.net jtvnw.net disneyplus.com dssott.com
      hulu.com hulustream.com primevideo.com amazonvideo.com aiv-cdn.net aiv-delivery.net max.com
      hbomax.com paramountplus.com peacocktv.com tv.apple.com crunchyroll.com tubitv.com pluto.tv
      vimeo.com vimeocdn.com dailymotion.com kick.com hotstar.com bilibili.com bilivideo.com
      iqiyi.com youku.com
    `),
    appIds: words(`
      com.google.ios.youtube com.netflix.Netflix tv.twitch com.disney.disneyplus com.hulu.plus
      com.amazon.aiv.AIVApp com.wbd.stream com.apple.tv com.peacocktv.peacock
      com.crunchyroll.iphone tv.danmaku.bilianime
    `),
  },
  {
    id: 'games',
    name: 'Games',
    domains: words(`
      roblox.com rbxcdn.com minecraft.net minecraftservices.com mojang.com epicgames.com
      fortnite.com supercell.com clashofclans.com clashroyaleapp.com brawlstarsgame.com king.com
      nianticlabs.com pokemongo.com ea.com activision.com callofduty.com battle.net blizzard.com
      riotgames.com hoyoverse.com mihoyo.com pubgmobile.com garena.com zynga.com playrix.com
      scopely.com rovio.com miniclip.com chess.com lichess.org steampowered.com steamcommunity.com
      xboxlive.com playstation.com playstation.net nintendo.com nintendo.net poki.com crazygames.com
    `),
    appIds: words(`
      com.roblox.robloxmobile com.mojang.minecraftpe com.supercell.magic com.supercell.scroll
      com.supercell.laser com.midasplayer.apps.candycrushsaga com.nianticlabs.pokemongo
      com.activision.callofduty.shooter com.miHoYo.GenshinImpact com.tencent.ig
      com.kiloo.subwaysurfers com.innersloth.amongus com.scopely.monopolygo
      com.dreamgames.royalmatch com.chess.iphone
    `),
  },
];
