import { PROVINCES } from '@notary/core/formats/provinces';

const list = (words: string): string[] => words.trim().split(/\s+/);

export const PROVINCE_NAMES = PROVINCES.flatMap(({ name, formerNames }) => [name, ...formerNames]);

/** The family names of most of the population. */
export const COMMON_SURNAMES = list(`
  nguyễn trần lê phạm hoàng huỳnh phan vũ võ đặng bùi đỗ hồ ngô dương lý đinh trịnh đào đoàn mai
  trương lâm cao lương hà lưu tạ phùng tô vương chu`);

export const OTHER_SURNAMES = list(`
  an âu bạch bành bế biện cù cấn chung châu chế chử danh diệp doãn dư đàm đậu đồng đổng đường giang
  giáp hàn hồng hứa hạ kha khổng khuất khúc khương kiều kim la lạc lại lã lăng liêu lò lô lộc lục lữ
  lường ma mã mạc mạch nghiêm ngụy nhữ ninh nông phí phó quách quàng sầm sơn tăng thạch thái
  thân thiều tiêu tôn tống trang triệu trình từ uông ung văn vi viên vòng vy`);

/** Middle and given names. Many place names are made of the same syllables. */
export const NAME_SYLLABLES = list(`
  ái an anh ánh ân bá bách bạch bảo bắc băng bằng bé bích biên bình bội bửu cao cảnh cát cẩm cần chánh
  châu chi chí chiến chinh chính chung chương công cúc cương cường danh dân diễm diễn diệp diệu
  doanh du duẩn dung dũng duy duyên dương dưỡng đại đan đào đạo đạt đăng đắc điền điệp đình định đoan
  đoàn đô độ đông đồng được đức gia giang giao giàu hà hạ hai hải hạnh hào hảo hạo hân hậu hằng hiên hiền hiển
  hiến hiệp hiếu hiệu hoa hòa hoài hoan hoàn hoàng học hồng hội hợi hợp huân huấn huê huệ huế hùng huy huyền huỳnh
  hưng hương hường hướng hưởng hữu kha khả khải khang khanh khánh khắc khiêm khoa khôi khuê khương kiên kiệt
  kiều kim kính kỳ lai lam lan lành lâm lân lập lê lệ lễ liêm liên liễu linh lĩnh loan long lộc lợi luân luận lụa
  luyến lực lương lượng lưu ly lý mai mạnh mẫn mến minh mộng mơ mùi mười my mỹ nam năng nga ngà ngân nghi nghị nghĩa
  ngọc ngôn nguyên nguyễn nguyệt nhã nhàn nhân nhất nhật nhi nhiên nhung nhuận như nhựt ninh nữ nương oanh pháp phát phi
  phong phú phúc phụng phước phương phượng quang quảng quân quế quốc quý quyên quyền quyết quỳnh sa san sang sáng
  sáu sâm sen sĩ sinh song sơn sương sỹ tài tam tám tạo tâm tân tấn tất thạch thái thanh thành thạnh thao thảo thăng thắm thắng
  thân thế thêm thi thị thiên thiện thiết thiệu thìn thịnh thoa thoại thọ thông thống thơ thơm thu thuần thuận thục thùy thúy
  thủy thụy thư thức thương thường tiên tiến tiền tiệp tiểu tín tình tĩnh toàn toản tôn trà trang tráng trâm trầm trân trí triết triều
  triệu trinh trình trọng trúc trung trực trường tú tuân tuấn tuệ tùng tuyên tuyền tuyến tuyển tuyết tư tự tươi tường uy uyên
  uyển út vân văn vạn vi vĩ viên viễn viết việt vinh vĩnh vọng vũ vui vương vượng vy vỹ xuân xuyến ý yên yến`);

/** Words that say what kind of place follows. */
export const PLACE_UNITS = list(`
  số nhà thôn xã phường quận huyện tỉnh thành phố thị trấn ấp khóm xóm tổ dân khu vực đường ngõ ngách
  hẻm kiệt bản buôn làng lô đội đặc cụm đô chung cư căn hộ tầng tòa thuộc quốc lộ khối tiểu`);

export const PLACE_SYLLABLES = [
  ...list(`
  bà bàn bàu bến biển bờ cái cầu chợ cổ cồn củ cửa dầu đa đá đầm đất đèo đỏ đống gò giồng hàng hóa hóc
  hòn hồ kênh khê lạc lái lãng láng liệt lũng miếu môn mới mũi mường nại nội núi nước phủ quán rạch sông suối
  tây thổ thới thủ thượng tràng trạch trại trì trị tứ từ vàng vấp vị vườn xá xuyên`),
  ...PROVINCE_NAMES.flatMap(name => name.toLowerCase().match(/\p{L}+/gu) ?? []),
];

export const VEHICLE_BRANDS = `
  AUDI,BMW,BYD,CHEVROLET,DAEWOO,DUCATI,FORD,HINO,HONDA,HYUNDAI,ISUZU,KAWASAKI,KIA,KYMCO,LAND ROVER,
  LEXUS,MAZDA,MERCEDES-BENZ,MG,MITSUBISHI,NISSAN,PEUGEOT,PIAGGIO,PORSCHE,SUBARU,SUZUKI,SYM,THACO,
  TOYOTA,VESPA,VINFAST,VOLKSWAGEN,VOLVO,YADEA,YAMAHA`
  .trim()
  .split(/,\s*/);
