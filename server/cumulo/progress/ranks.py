from cumulo.enums import RankId

MIN_XP_BY_RANK = {
    RankId.DIAMOND: 15_000,
    RankId.PLATINUM: 7_000,
    RankId.GOLD: 3_000,
    RankId.SILVER: 1_000,
    RankId.BRONZE: 0,
}


def get_rank_id(total_xp: int) -> RankId:
    return next(rank_id for rank_id, min_xp in MIN_XP_BY_RANK.items() if total_xp >= min_xp)
