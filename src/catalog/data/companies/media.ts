import type { Listings } from '../listing';

export const MEDIA: Listings = {
  'activision-blizzard': {
    name: 'Activision Blizzard',
    about: 'Makes Call of Duty and, as King, Candy Crush. Microsoft owns it.',
    services: `activision.com callofduty.com demonware.net blizzard.com battle.net king.com
      midasplayer.com`,
  },
  bbc: { name: 'BBC', services: 'bbc.co.uk bbc.com bbci.co.uk' },
  'big-fish': { name: 'Big Fish Games', services: 'bigfishgames.com' },
  bluesky: { name: 'Bluesky', services: 'bsky.app bsky.social bsky.network' },
  bumble: { name: 'Bumble', services: 'bumble.com bumbcdn.com badoo.com badoocdn.com' },
  comcast: {
    name: 'Comcast',
    about: 'Owns NBCUniversal, Peacock and Sky, and FreeWheel, which places ads in streamed video.',
    advertising: 'fwmrm.net stickyadstv.com bidr.io',
    services: `comcast.com comcast.net xfinity.com nbc.com nbcuni.com nbcnews.com peacocktv.com
      sky.com theplatform.com`,
  },
  crazylabs: {
    name: 'CrazyLabs',
    advertising: 'promo-images.ttpsdk.info',
    services: 'ttpsdk.info crazylabs.com tabtale.com',
  },
  dailymotion: { name: 'Dailymotion', services: 'dailymotion.com dmcdn.net' },
  deezer: { name: 'Deezer', services: 'deezer.com dzcdn.net' },
  discord: {
    name: 'Discord',
    services: 'discord.com discord.gg discord.media discordapp.com discordapp.net',
  },
  disney: {
    name: 'Disney',
    about: 'Runs Disney+, Hulu, ESPN and ABC.',
    advertising: 'disneyadvertising.com',
    services: `disney.com disneyplus.com disney-plus.net dssott.com bamgrid.com go.com espn.com
      espncdn.com hulu.com hulustream.com huluim.com abc.com`,
  },
  'electronic-arts': {
    name: 'Electronic Arts',
    analytics: 'pin-river.data.ea.com river.data.ea.com',
    services: 'ea.com eamobile.com tnt-ea.com',
  },
  'epic-games': {
    name: 'Epic Games',
    services: 'epicgames.com epicgames.dev fortnite.com unrealengine.com',
  },
  flickr: { name: 'Flickr', services: 'flickr.com staticflickr.com' },
  fox: { name: 'Fox', services: 'fox.com foxnews.com foxsports.com tubi.io tubitv.com' },
  giphy: { name: 'GIPHY', analytics: 'pingback.giphy.com', services: 'giphy.com' },
  guardian: { name: 'The Guardian', services: 'theguardian.com guardianapis.com guim.co.uk' },
  iheart: {
    name: 'iHeartMedia',
    services: 'iheart.com ihrhls.com tritondigital.com streamtheworld.com',
  },
  match: {
    name: 'Match Group',
    services: 'match.com tinder.com gotinder.com hinge.co hingeaws.net okcupid.com',
  },
  medialab: { name: 'MediaLab', services: 'imgur.com narvii.com aminoapps.com genius.com kik.com' },
  mihoyo: { name: 'miHoYo', services: 'mihoyo.com hoyoverse.com hoyolab.com yuanshen.com' },
  netflix: {
    name: 'Netflix',
    about: 'Streams films and series.',
    services: `netflix.com netflix.net nflxvideo.net nflximg.net nflximg.com nflxso.net
      nflxext.com fast.com`,
  },
  'new-york-times': { name: 'The New York Times', services: 'nytimes.com nyt.com' },
  nintendo: { name: 'Nintendo', services: 'nintendo.com nintendo.net nintendo.co.jp' },
  paramount: {
    name: 'Paramount',
    services: 'paramount.com paramountplus.com cbs.com cbsi.com cbsivideo.com cbsnews.com pluto.tv',
  },
  plex: { name: 'Plex', services: 'plex.tv plex.direct plexapp.com' },
  'riot-games': { name: 'Riot Games', services: 'riotgames.com riotcdn.net' },
  roblox: { name: 'Roblox', services: 'roblox.com rbxcdn.com' },
  roku: {
    name: 'Roku',
    advertising: 'ads.roku.com w55c.net',
    telemetry: 'logs.roku.com',
    services: 'roku.com',
  },
  scopely: {
    name: 'Scopely',
    services: 'scopely.com scopely.io withbuddies.com nianticlabs.com pokemongo.com',
  },
  signal: { name: 'Signal', services: 'signal.org whispersystems.org' },
  siriusxm: {
    name: 'SiriusXM',
    about:
      'Runs satellite radio and Pandora. Its AdsWizz service places ads in radio streams and podcasts.',
    advertising: 'deliveryengine.adswizz.com synchrobox.adswizz.com delivery-cdn-cf.adswizz.com',
    services: 'siriusxm.com pandora.com p-cdn.com p-cdn.us adswizz.com',
  },
  sony: {
    name: 'Sony',
    services: `sony.com playstation.com playstation.net sonyentertainmentnetwork.com
      crunchyroll.com`,
  },
  soundcloud: { name: 'SoundCloud', services: 'soundcloud.com sndcdn.com' },
  spotify: {
    name: 'Spotify',
    about: 'Streams music and podcasts, and measures podcast ads in other apps.',
    advertising: `adeventtracker.spotify.com pixel.spotify.com pixels.spotify.com
      pixel.byspotify.com`,
    services: `spotify.com scdn.co spotifycdn.com spotify.link megaphone.fm
      audio-ak-spotify-com.akamaized.net`,
  },
  supercell: {
    name: 'Supercell',
    services: 'supercell.com supercell.net clashofclans.com clashroyaleapp.com brawlstarsgame.com',
  },
  'take-two': {
    name: 'Take-Two',
    services: 'take2games.com zynga.com zyngagames.com rockstargames.com',
  },
  telegram: { name: 'Telegram', services: 'telegram.org telegram.me t.me telegra.ph telesco.pe' },
  valve: {
    name: 'Valve',
    services: `valvesoftware.com steampowered.com steamcommunity.com steamstatic.com
      steamserver.net`,
  },
  vimeo: { name: 'Vimeo', services: 'vimeo.com vimeocdn.com vhx.tv' },
  voodoo: {
    name: 'Voodoo',
    advertising: 'voodoo-ads.io voodoo-adn.com',
    analytics: 'voodoo-analytics.io',
    services: 'voodoo.io voodoo-tech.io',
  },
  'warner-bros-discovery': {
    name: 'Warner Bros. Discovery',
    services: 'wbd.com max.com hbomax.com hbo.com discomax.com cnn.com cnn.io turner.com',
  },
  'weather-company': {
    name: 'The Weather Company',
    services: 'weather.com w-x.co wunderground.com',
  },
  wikimedia: { name: 'Wikimedia Foundation', services: 'wikipedia.org wikimedia.org wikidata.org' },
};
